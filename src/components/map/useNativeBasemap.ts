import { LogManager } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { BasemapUrls } from '../../config/mapStyle';
import { prepareBasemap } from './prepareBasemap';

const LOAD_FAILURE_PATTERN = /Failed to load (source|tile|glyph)/;

/** Returns the basemap's file URLs, or null while they are being prepared. */
export function useNativeBasemap(onLoadError: () => void): BasemapUrls | null {
  const [urls, setUrls] = useState<BasemapUrls | null>(null);
  const reportLoadError = useEffectEvent(onLoadError);

  useEffect(() => {
    let isMounted = true;
    prepareBasemap().then(
      (preparedUrls) => isMounted && setUrls(preparedUrls),
      () => isMounted && reportLoadError(),
    );

    // onDidFailLoadingMap covers only the style; MapLibre reports other failures to its log.
    LogManager.onLog(({ message }) => {
      if (isMounted && LOAD_FAILURE_PATTERN.test(message)) reportLoadError();
      return false;
    });

    return () => {
      isMounted = false;
    };
  }, []);

  return urls;
}
