import {
  AppText,
  Column,
  ErrorLine,
  FormText,
  Panel,
  IconButton,
  Row,
  useFormField,
} from '@components';
import { formatNumber, formatPesos, parseQuantity } from '@guaya/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typedAmount, type LineValues } from './lineValues';

interface LineFieldsPanelProps {
  line: LineValues;
  index: number;
  onRemove(index: number): void;
}

function InventoryPart({
  line,
  path,
}: {
  line: LineValues;
  path: string;
}): ReactNode {
  const { t } = useTranslation();
  const { error } = useFormField(`${path}.itemId`);
  const { inStock } = line;
  const isShort = inStock !== null && (parseQuantity(line.qty) ?? 0) > inStock;
  return (
    <>
      <AppText variant="title">{line.description}</AppText>
      {inStock !== null && (
        <AppText
          variant="caption"
          color={isShort ? 'dangerText' : 'secondaryText'}
        >
          {t(isShort ? 'orders.shortOfStock' : 'orders.inStock', {
            qty: formatNumber(inStock),
          })}
        </AppText>
      )}
      <ErrorLine error={error} />
    </>
  );
}

export function LineFieldsPanel({
  line,
  index,
  onRemove,
}: LineFieldsPanelProps): ReactNode {
  const { t } = useTranslation();
  const path = `lines.${index}`;
  const kind = t(`orders.kinds.${line.kind}`);
  return (
    <Panel>
      {line.itemId ? (
        <Column>
          <InventoryPart line={line} path={path} />
        </Column>
      ) : (
        <FormText
          name={`${path}.description`}
          next={`${path}.unitPrice`}
          label={kind}
          placeholder={t(`orders.examples.${line.kind}`)}
          autoFocus={line.description === ''}
        />
      )}
      <Row gap="cards" style={styles.numbers}>
        <Column style={styles.qty}>
          <FormText
            name={`${path}.qty`}
            next={`${path}.unitPrice`}
            kind="decimal"
            label={t('orders.qty')}
            selectTextOnFocus
          />
        </Column>
        <Column fill>
          <FormText
            name={`${path}.unitPrice`}
            kind="whole"
            label={t('orders.unitPrice')}
          />
        </Column>
      </Row>
      <Row spread>
        <IconButton
          icon={Trash}
          label={t('orders.removeLine', { name: line.description || kind })}
          onPress={() => onRemove(index)}
        />
        <AppText variant="title">{formatPesos(typedAmount(line))}</AppText>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  numbers: { alignItems: 'flex-start' },
  qty: { width: '38%' },
});
