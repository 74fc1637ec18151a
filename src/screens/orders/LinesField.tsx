import {
  ActionButton,
  AppText,
  ErrorLine,
  Panel,
  SectionHeading,
  Sheet,
  ShiftGuard,
  useFormField,
} from '@components';
import { MAX_ORDER_LINES, parseNumber } from '@guaya/domain';
import { ItemSearch } from '@screens/inventory/ItemSearch';
import { FieldArray } from 'formik';
import Package from 'lucide-react-native/icons/package';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { LineFieldsPanel } from './LineFieldsPanel';
import {
  blankLine,
  lineForItem,
  typedAmount,
  type LineValues,
} from './lineValues';
import { OrderSums } from './OrderSums';

// A keystroke in one line leaves the others as they are.
const SteadyLine = memo(LineFieldsPanel);

function AddButtons({ onAdd }: { onAdd(line: LineValues): void }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);

  function pickPart(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  function addPart(line: LineValues): void {
    setPicking(false);
    onAdd(line);
  }

  return (
    <>
      <ActionButton
        look="outline"
        icon={Wrench}
        label={t('orders.addLabor')}
        onPress={() => onAdd(blankLine('labor'))}
      />
      <ActionButton
        look="outline"
        icon={Package}
        label={t('orders.addPart')}
        onPress={pickPart}
      />
      {isPicking && (
        <Sheet title={t('orders.addPart')} onClose={() => setPicking(false)}>
          <ItemSearch onPick={item => addPart(lineForItem(item))} />
          <ActionButton
            look="outline"
            label={t('orders.outsidePart')}
            onPress={() => addPart(blankLine('part'))}
          />
        </Sheet>
      )}
    </>
  );
}

export function LinesField(): ReactNode {
  const { t } = useTranslation();
  const { value: lines, error } = useFormField<LineValues[]>('lines');
  const total = lines.reduce((sum, line) => sum + typedAmount(line), 0);
  const deposit = parseNumber(useFormField<string>('deposit').value) ?? 0;
  return (
    <FieldArray name="lines">
      {({ push, remove }) => (
        <ShiftGuard keys={Object.keys(lines)}>
          <SectionHeading title={t('orders.lines')} />
          {lines.map((line, index) => (
            <SteadyLine
              key={index}
              line={line}
              index={index}
              onRemove={remove}
            />
          ))}
          <Panel>
            {lines.length === 0 ? (
              <AppText color="secondaryText">{t('orders.linesLater')}</AppText>
            ) : (
              <OrderSums total={total} deposit={deposit} />
            )}
            <ErrorLine error={error} />
            {lines.length < MAX_ORDER_LINES && <AddButtons onAdd={push} />}
          </Panel>
        </ShiftGuard>
      )}
    </FieldArray>
  );
}
