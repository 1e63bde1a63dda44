import {useTranslation} from 'react-i18next';
import {showToast} from './Toast';

type LocalWrite = (id: string) => Promise<void>;

/** Returns a function that deletes a local record, offers Undo, and resolves whether the deletion was stored. */
export function useUndoableDeletion(
  toastText: string,
  deleteRecord: LocalWrite,
  restoreRecord: LocalWrite,
) {
  const {t} = useTranslation();
  const showWriteFailure = () =>
    showToast({text: t('storage.writeFailed'), isError: true});
  return async (id: string): Promise<boolean> => {
    try {
      await deleteRecord(id);
    } catch {
      showWriteFailure();
      return false;
    }
    showToast({
      text: toastText,
      action: {
        label: t('common.undo'),
        onPress: () => restoreRecord(id).catch(showWriteFailure),
      },
    });
    return true;
  };
}
