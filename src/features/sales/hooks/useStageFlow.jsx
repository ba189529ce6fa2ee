import { useState } from 'react';

import { SelectSheet } from '../../../design-system';
import { LostSheet, WonSheet } from '../components/ClosingSheets';
import { isOpenStage, STAGE_OPTIONS } from '../rules/stages';
import { useSaleActions } from './useSaleActions';

/**
 * Moves sales between stages, and asks what closing one needs. The caller renders `sheets`.
 *
 * @returns {{moveSale(sale, stage): void, chooseStage(sale): void, sheets: import('react').ReactNode}}
 */
export function useStageFlow() {
  const { changeStage } = useSaleActions();
  const [menuSale, setMenuSale] = useState(null);
  const [closing, setClosing] = useState(null);

  function moveSale(sale, stage) {
    if (stage === sale.stage) {
      return;
    }
    if (isOpenStage(stage)) {
      changeStage(sale, stage);
    } else {
      setClosing({ sale, stage });
    }
  }

  function confirmClosing(details) {
    setClosing(null);
    changeStage(closing.sale, closing.stage, details);
  }

  const ClosingSheet = closing?.stage === 'won' ? WonSheet : LostSheet;
  const sheets = (
    <>
      <SelectSheet
        visible={menuSale !== null}
        title="Move to"
        subtitle={menuSale?.title}
        options={STAGE_OPTIONS}
        value={menuSale?.stage}
        onChange={(stage) => moveSale(menuSale, stage)}
        onClose={() => setMenuSale(null)}
      />
      {closing ? (
        <ClosingSheet
          sale={closing.sale}
          onConfirm={confirmClosing}
          onClose={() => setClosing(null)}
        />
      ) : null}
    </>
  );

  return { moveSale, chooseStage: setMenuSale, sheets };
}
