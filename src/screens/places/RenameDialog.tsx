import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertText } from '../../components/ui/AlertText';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import {
  MAX_PLACE_LABEL_LENGTH,
  validatePlaceLabel,
  type SavedPlace,
} from '../../domain/savedPlaces';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';

interface RenameDialogProps {
  place: SavedPlace;
  onClose: () => void;
}

export function RenameDialog({ place, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('places.rename')} onClose={onClose}>
      <RenameForm place={place} onClose={onClose} />
    </Dialog>
  );
}

/** Holds the text inside the portal: a value passed through it arrives late and moves the cursor. */
function RenameForm({ place, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  const { renamePlace } = useSavedPlaces();
  const [label, setLabel] = useState(place.label);
  const error = validatePlaceLabel(label);

  function save(): void {
    if (error) return;
    renamePlace(place.id, label);
    onClose();
  }

  return (
    <>
      <TextField
        accessibilityLabel={t('places.name')}
        placeholder={t('places.name')}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={save}
        submitBehavior="submit"
        isInvalid={error !== null}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      {error && (
        <AlertText
          text={t(`places.labelError.${error}`, { max: MAX_PLACE_LABEL_LENGTH })}
          color="error"
        />
      )}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={t('places.saveName')} disabled={error !== null} onPress={save} />
      </ButtonRow>
    </>
  );
}
