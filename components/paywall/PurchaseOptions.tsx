import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ApiError, TRIAL_DURATION_DAYS} from '../../models';
import {NetworkError} from '../../services/api/http-client';
import {
  useProducts,
  usePurchase,
  useRestorePurchase,
} from '../../services/hooks/billing';
import type {Product} from '../../services/interfaces';
import {layout} from '../../stylesheets';
import {Button} from '../common/Button';
import {useErrorText} from '../common/error-text';
import {Notice} from '../common/Notice';
import {Spinner} from '../common/Spinner';
import {Caption} from '../common/Text';
import {showToast, useErrorToast} from '../common/Toast';

export function PurchaseOptions({onEntitled}: {onEntitled(): void}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const showErrorToast = useErrorToast();
  const productsQuery = useProducts();
  const purchaseMutation = usePurchase();
  const restoreMutation = useRestorePurchase();
  const [mainProduct, ...otherProducts] = productsQuery.isSuccess
    ? productsQuery.data
    : [];
  const secondaryProps = {
    variant: 'secondary',
    size: 'compact',
    style: layout.fill,
  } as const;

  function showPurchaseFailure(error: unknown) {
    const hasCause = error instanceof NetworkError || error instanceof ApiError;
    showToast({
      text: hasCause ? getErrorText(error) : t('paywall.purchaseRefused'),
      isError: true,
    });
  }

  function getPurchaseProps(product: Product) {
    return {
      label:
        product.kind === 'trial'
          ? t('paywall.startTrial', {days: TRIAL_DURATION_DAYS})
          : t(`paywall.${product.kind}`, {price: product.priceText}),
      isPending:
        purchaseMutation.isPending && purchaseMutation.variables === product.id,
      isDisabled: purchaseMutation.isPending,
      onPress: () =>
        purchaseMutation
          .mutateAsync(product.id)
          .then(onEntitled, showPurchaseFailure),
    };
  }

  const restorePurchase = () =>
    restoreMutation
      .mutateAsync()
      .then(
        entitlement =>
          entitlement
            ? onEntitled()
            : showToast({text: t('paywall.nothingToRestore')}),
        showErrorToast,
      );

  return (
    <>
      {productsQuery.isPending && <Spinner />}
      {productsQuery.isError && (
        <Notice
          tone="warning"
          text={getErrorText(productsQuery.error)}
          action={{label: t('common.retry'), onPress: productsQuery.refetch}}
        />
      )}
      {productsQuery.isSuccess && !mainProduct && (
        <Notice text={t('paywall.noProducts')} />
      )}
      {mainProduct && (
        <Button size="large" {...getPurchaseProps(mainProduct)} />
      )}
      {mainProduct?.kind === 'trial' && (
        <Caption variant="footnote" isCentered>
          {t('paywall.trialTerms')}
        </Caption>
      )}
      <View style={layout.stretchedRow}>
        {otherProducts.map(product => (
          <Button
            key={product.id}
            {...secondaryProps}
            {...getPurchaseProps(product)}
          />
        ))}
        <Button
          {...secondaryProps}
          label={t('paywall.restore')}
          isPending={restoreMutation.isPending}
          onPress={restorePurchase}
        />
      </View>
    </>
  );
}
