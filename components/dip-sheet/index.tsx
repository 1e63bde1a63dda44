import {useCallback, useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {createRequiredContext} from '../../services/contexts/required-context';
import {layout} from '../../stylesheets';
import {hideActionToast} from '../common/Toast';
import type {DipSheetRequest} from './dip-form';
import {DipSheet} from './DipSheet';

const [DipSheetContext, useDipSheet] =
  createRequiredContext<(request: DipSheetRequest) => void>('DipSheetContext');

export {useDipSheet};

export function DipSheetProvider({children}: PropsWithChildren) {
  // A new dip takes `newDipId`, which exists from the opening, so that repeated saves write one record.
  const [sheet, setSheet] = useState<{
    newDipId: string;
    request: DipSheetRequest;
  } | null>(null);
  const openDipSheet = useCallback((request: DipSheetRequest) => {
    hideActionToast();
    setSheet({newDipId: generateUuid(), request});
  }, []);
  const removeSheet = useCallback(() => setSheet(null), []);
  return (
    <DipSheetContext value={openDipSheet}>
      <View
        // Otherwise the next prop toggles view flattening, which reparents the native navigator.
        collapsable={false}
        importantForAccessibility={sheet ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}>
        {children}
      </View>
      {sheet && (
        <DipSheet key={sheet.newDipId} {...sheet} onClosed={removeSheet} />
      )}
    </DipSheetContext>
  );
}
