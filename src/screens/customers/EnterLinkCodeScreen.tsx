import { ActionButton, AppText, FormPage, FormText, Panel } from '@components';
import {
  linkCodeEntrySchema,
  type LinkClaim,
  type RedeemedLinkCode,
} from '@guaya/domain';
import { useRedeemCode } from '@hooks/customers/useLinks';
import { useContinueWith } from '@hooks/search/useContinueWith';
import type { RouteProps } from '@navigation/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WhoseCodePage } from './parts/WhoseCodePage';

export function EnterLinkCodeScreen({
  route,
  navigation,
}: RouteProps<'EnterLinkCode'>): ReactNode {
  const { t } = useTranslation();
  const { customerId, query, next } = route.params;
  const redeemCode = useRedeemCode();
  const continueWith = useContinueWith(next);
  const [redeemed, setRedeemed] = useState<RedeemedLinkCode>();

  function register(claim?: LinkClaim): void {
    navigation.replace('RegisterCustomer', { claim, query, next });
  }

  function close(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function redeem({ code }: { code: string }): Promise<void> {
    const answer = await redeemCode(code);
    if (customerId || answer.candidates.length > 0) {
      setRedeemed(answer);
    } else {
      register(answer.claim);
    }
  }

  if (redeemed) {
    return (
      <WhoseCodePage
        redeemed={redeemed}
        expected={route.params}
        onLinked={customerId ? close : continueWith}
        onNewCustomer={() => register(redeemed.claim)}
      />
    );
  }
  return (
    <FormPage
      title={t('customers.link.enterTitle')}
      schema={linkCodeEntrySchema}
      initialValues={{ code: '' }}
      submit={{ label: t('customers.link.redeem'), needsConnection: true }}
      onSubmit={redeem}
    >
      <Panel>
        <AppText>{t('customers.link.whereToFind')}</AppText>
        <FormText
          name="code"
          kind="code"
          autoFocus
          label={t('customers.link.code')}
        />
      </Panel>
      {!customerId && (
        <ActionButton
          look="outline"
          label={t('customers.link.withoutCode')}
          onPress={() => register()}
        />
      )}
    </FormPage>
  );
}
