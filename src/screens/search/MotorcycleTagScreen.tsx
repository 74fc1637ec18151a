import {
  ActionButton,
  AppText,
  Banner,
  Confirmation,
  LabelledValue,
  LoadedPage,
  Panel,
  ScrollBody,
  StatusTag,
  TitledPage,
} from '@components';
import {
  customerMotorcycleRef,
  type CustomerMotorcycleRef,
  type MotorcycleWithCustomer,
} from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useCustomerMotorcycle } from '@hooks/customers/useCustomerMotorcycle';
import { useTagActions } from '@hooks/search/useTags';
import type { RouteProps } from '@navigation/types';
import { MotorcycleRow } from '@screens/customers/parts/rows';
import { toApiError } from '@services/ApiError';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TagReader } from './TagReader';

interface StepProps {
  motorcycleRef: CustomerMotorcycleRef;
  onEnd(): void;
}

function Linking({ motorcycleRef, onEnd }: StepProps): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const { link } = useTagActions();
  const [taken, setTaken] = useState<{ nfcTagId: string; notice: string }>();

  async function linkIfFree(nfcTagId: string): Promise<void> {
    try {
      await link(motorcycleRef, { nfcTagId, takesOver: false });
      onEnd();
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.code !== 'tagTaken') {
        throw apiError;
      }
      setTaken({ nfcTagId, notice: messageFor(apiError) });
    }
  }

  if (!taken) {
    return <TagReader onRead={linkIfFree} />;
  }
  const { nfcTagId, notice } = taken;
  return (
    <Banner tone="attention" message={notice}>
      <ActionButton
        needsConnection
        label={t('search.tag.moveHere')}
        onPress={() =>
          link(motorcycleRef, { nfcTagId, takesOver: true }).then(onEnd)
        }
      />
      <ActionButton
        look="outline"
        label={t('search.tag.scanAnother')}
        onPress={() => setTaken(undefined)}
      />
    </Banner>
  );
}

function Unlinking({ motorcycleRef, onEnd }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { unlink } = useTagActions();
  return (
    <Confirmation
      title={t('search.tag.unlinkTitle')}
      consequence={t('search.tag.unlinkBody')}
      confirm={{
        label: t('search.tag.confirmUnlink'),
        look: 'danger',
        onPress: () => unlink(motorcycleRef).then(onEnd),
      }}
      onCancel={onEnd}
    />
  );
}

function TagPage({ customer, motorcycle }: MotorcycleWithCustomer): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'linking' | 'unlinking'>();
  const hasTag = motorcycle.nfcTagId !== null;
  const stepProps: StepProps = {
    motorcycleRef: customerMotorcycleRef(customer, motorcycle),
    onEnd: () => setStep(undefined),
  };

  const choices = (
    <>
      <ActionButton
        needsConnection
        icon={Nfc}
        label={t(hasTag ? 'search.tag.replace' : 'search.tag.link')}
        onPress={() => setStep('linking')}
      />
      {hasTag && (
        <ActionButton
          needsConnection
          look="dangerOutline"
          label={t('search.tag.unlink')}
          onPress={() => setStep('unlinking')}
        />
      )}
    </>
  );
  const cancel = (
    <ActionButton
      look="outline"
      label={t('common.cancel')}
      onPress={stepProps.onEnd}
    />
  );

  return (
    <TitledPage
      title={t('search.tag.title')}
      subtitle={customer.name}
      footer={step === 'linking' ? cancel : choices}
    >
      <ScrollBody>
        <Panel>
          <MotorcycleRow motorcycle={motorcycle} />
        </Panel>
        {step === 'linking' ? (
          <Linking {...stepProps} />
        ) : (
          <Panel>
            <StatusTag
              tone={hasTag ? 'success' : 'neutral'}
              label={t(hasTag ? 'search.tag.has' : 'search.tag.hasNone')}
            />
            <LabelledValue
              label={t('search.tag.serial')}
              value={motorcycle.nfcTagId}
            />
            <AppText color="secondaryText">{t('search.tag.purpose')}</AppText>
          </Panel>
        )}
      </ScrollBody>
      {step === 'unlinking' && <Unlinking {...stepProps} />}
    </TitledPage>
  );
}

export function MotorcycleTagScreen({
  route,
}: RouteProps<'MotorcycleTag'>): ReactNode {
  const { t } = useTranslation();
  const read = useCustomerMotorcycle(route.params);
  return (
    <LoadedPage title={t('search.tag.title')} read={read}>
      {held => <TagPage {...held} />}
    </LoadedPage>
  );
}
