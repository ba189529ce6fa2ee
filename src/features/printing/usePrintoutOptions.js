import { useState } from 'react';

import { showErrorToast } from '../../components';
import { useHasPulled, useIsOnline, useLocalValue, useWorkspace } from '../../sync';
import { useTemplates } from '../templates';
import { getDefaultSheetCode } from './sheets';

/**
 * Holds the choices of a printout. The phone remembers the sheet, the address and the window, which
 * seldom change. `request` is a PrintoutRequest, or null while it lacks a letter template.
 */
export function usePrintoutOptions(selection, initialKind = 'label') {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const hasPulledTemplates = useHasPulled('templates');
  const stored = useLocalValue('printing.settings');
  const [kind, setKind] = useState(initialKind);
  const [templateId, setTemplateId] = useState(null);
  const [startPosition, setStartPosition] = useState(1);
  const templates = useTemplates(kind).currentData;
  const template = templates?.find(({ id }) => id === templateId) ?? templates?.[0];
  const settings = {
    sheet: getDefaultSheetCode(workspace?.country),
    addressSource: 'work',
    usesOtherAddress: true,
    windowSide: 'left',
    ...stored.value,
  };
  const isLoading =
    stored.isLoading || templates === undefined || (isOnline && !hasPulledTemplates);
  const isComplete = !isLoading && (kind === 'label' || template !== undefined);

  function changeSettings(changes) {
    if (changes.sheet) {
      setStartPosition(1);
    }
    stored.setValue({ ...stored.value, ...changes }).catch(showErrorToast);
  }

  return {
    kind,
    setKind,
    template,
    setTemplateId,
    startPosition,
    setStartPosition,
    settings,
    changeSettings,
    isLoading,
    request: isComplete
      ? {
          kind,
          selection,
          templateId: template?.id,
          addressSource: settings.addressSource,
          usesOtherAddress: settings.usesOtherAddress,
        }
      : null,
    // Where the text lands does not change who gets one, so the check leaves these out.
    layout: { sheet: settings.sheet, startPosition, windowSide: settings.windowSide },
  };
}
