import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccount} from '../../services/contexts/account-context';
import {useServices} from '../../services/contexts/services-context';
import {layout} from '../../stylesheets';
import {Button} from '../common/Button';
import {useConfirmation} from '../common/confirmation';
import {useSubmission} from '../common/forms/submission';
import {Notice} from '../common/Notice';
import {showToast} from '../common/Toast';
import {useUndoableDeletion} from '../common/undoable-deletion';
import {useStackNavigation} from '../routes';
import {SpotPickerModal} from '../spot-picker';
import {useDipForm, type DipSheetRequest} from './dip-form';
import {DipFields} from './DipFields';
import {Sheet} from './Sheet';

interface DipSheetProps {
  request: DipSheetRequest;
  newDipId: string;
  onClosed(): void;
}

export function DipSheet({request, newDipId, onClosed}: DipSheetProps) {
  const {savedDip} = request;
  const id = savedDip?.id ?? newDipId;
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {triggerSuccessHaptic} = useServices();
  const {log} = useAccount();
  const {form, spot, prefillTempC} = useDipForm(request);
  const {isDirty} = form.formState;
  const {dialog, requestDiscard} = useConfirmation();
  const deleteWithUndo = useUndoableDeletion(
    t('dip.deleted'),
    log.deleteDip,
    log.restoreDip,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = () => setIsClosing(true);
  const isRejected = log.dips.getRow(id)?.syncStatus === 'rejected';

  const {submitForm, error} = useSubmission(
    form,
    async ({waterTempC = prefillTempC, ...values}) => {
      // Saving an unchanged dip would create a version that overrides another device's edit.
      if (savedDip && !isDirty && !isRejected) {
        return closeSheet();
      }
      await log.saveDip({...values, id, waterTempC});
      closeSheet();
      triggerSuccessHaptic();
      showToast({text: t('dip.saved')});
      if (!savedDip) {
        navigation.navigate(
          'Tabs',
          {screen: 'Log', params: {newDipId}},
          {pop: true},
        );
      }
    },
  );

  async function deleteDip() {
    if (await deleteWithUndo(id)) {
      closeSheet();
    }
  }

  return (
    <>
      <Sheet
        isClosing={isClosing}
        title={t(savedDip ? 'dip.edit' : 'dip.log')}
        allowsSwipeToClose={!isDirty}
        onRequestClose={() =>
          isDirty && !isClosing ? requestDiscard(closeSheet) : closeSheet()
        }
        onClosed={onClosed}>
        {isRejected && <Notice tone="warning" text={t('dip.rejectedText')} />}
        <FormProvider {...form}>
          <DipFields
            spotName={spot.name}
            prefillTempC={prefillTempC}
            onChangeSpot={() => setIsPickerOpen(true)}
          />
        </FormProvider>
        {error ? (
          <Notice tone="danger" text={t('storage.writeFailed')} />
        ) : null}
        <View style={layout.stretchedRow}>
          {savedDip && (
            <Button
              variant="danger"
              size="large"
              label={t('common.delete')}
              onPress={deleteDip}
            />
          )}
          <Button
            size="large"
            label={t('common.save')}
            onPress={submitForm}
            style={layout.fill}
          />
        </View>
      </Sheet>
      {isPickerOpen && (
        <SpotPickerModal
          onSelect={spotId =>
            form.setValue('spotId', spotId, {shouldDirty: true})
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {dialog}
    </>
  );
}
