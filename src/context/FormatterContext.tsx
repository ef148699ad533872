import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { i18n } from '../i18n/i18n';
import { selectLanguage } from '../i18n/languages';
import { useDeviceState, useSetting } from './AppContext';
import { createRequiredContext } from './createRequiredContext';

const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');

export { useFormatter };

export function FormatterProvider({ children }: PropsWithChildren) {
  const languageTag = useDeviceState((device) => selectLanguage(device.languageTags).tag);
  const uses24HourClock = useDeviceState((device) => device.uses24HourClock);
  const unit = useSetting('unit');

  useEffect(() => {
    if (i18n.language !== languageTag) void i18n.changeLanguage(languageTag);
  }, [languageTag]);

  const formatter = useMemo(
    () => createFormatter({ languageTags: [languageTag], uses24HourClock, unit }),
    [languageTag, uses24HourClock, unit],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
