import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { useGetProductsQuery } from '@/api/billingApi';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { LegalLinks } from '@/components/LegalLinks';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import type { Plan, Product } from '@/services/types';

import { PlanOption } from './PlanOption';
import { formatDisclosure } from './planText';
import { ProBenefits } from './ProBenefits';
import { useBillingActions } from './useBillingActions';

function getPurchaseLabel(product: Product, isSignedIn: boolean): string {
  if (!isSignedIn) {
    return 'Sign in to subscribe';
  }
  return product.trialDayCount === null ? 'Subscribe' : 'Start free trial';
}

export function PlanChooser() {
  const { isSignedIn, isPending, message, buyPlan, restoreSubscription } = useBillingActions();
  const { data, isError, refetch } = useGetProductsQuery(undefined);
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  const products = isError ? [] : sortBy(data, ({ plan }) => plan !== 'annual');
  const selectedProduct = products.find(({ plan }) => plan === selectedPlan) ?? products[0];

  const restoreButton = (
    <Button variant="text" label="Restore" isDisabled={isPending} onPress={restoreSubscription} />
  );
  return (
    <ScrollScreen
      header={<StackHeader exit="close" action={restoreButton} />}
      footer={
        <>
          {message !== null && <ErrorNotice message={message} />}
          {selectedProduct && (
            <Button
              label={getPurchaseLabel(selectedProduct, isSignedIn)}
              isLoading={isPending}
              onPress={() => buyPlan(selectedProduct.plan)}
            />
          )}
          <LegalLinks />
        </>
      }
    >
      <ProBenefits />
      {isError && <OfflineNotice onRetry={() => void refetch()} />}
      {!isError && !data && <SkeletonList rowCount={2} rowHeight={68} />}
      {!isError && data?.length === 0 && (
        <Notice
          icon="store-off-outline"
          message="Subscriptions aren't available right now. Please check back later."
        />
      )}
      {products.map(product => (
        <PlanOption
          key={product.plan}
          product={product}
          isSelected={product === selectedProduct}
          onPress={() => setSelectedPlan(product.plan)}
        />
      ))}
      {selectedProduct && (
        <Text variant="caption" color="secondaryText" isCentered>
          {formatDisclosure(selectedProduct)}
        </Text>
      )}
    </ScrollScreen>
  );
}
