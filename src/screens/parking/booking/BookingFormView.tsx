import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Banner, Button, FooterSummary, Screen } from '../../../components';
import { formatMoney } from '../../../lib';
import { spacing, useIsCompactLayout } from '../../../theme';
import { DiscardChangesSheet } from '../../profile/DiscardChangesSheet';
import { CancellationBanner, PaymentUnavailableBanner } from '../ParkingBanners';
import { describeParkingError, findFieldError, hasFieldErrors } from '../parkingErrors';
import { PriceBreakdown } from '../PriceBreakdown';
import { GroomingPicker } from './GroomingPicker';
import { PlateField } from './PlateField';
import { ProductPicker } from './ProductPicker';
import { StayFields } from './StayFields';
import { useBookingForm } from './useBookingForm';
import type { BookingFormOptions } from './useBookingValues';

interface BookingFormViewProps extends BookingFormOptions {
  header: ReactNode;
  canPay: boolean;
}

export function BookingFormView({ header, canPay, ...options }: BookingFormViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const plateOffsetRef = useRef(0);
  const form = useBookingForm(options, error =>
    scrollRef.current?.scrollTo({ y: findFieldError(error, 'plate') ? plateOffsetRef.current : 0 }),
  );
  const { values, quote, quoteError } = form;
  const { products, groomingPackages } = options.catalogue;

  const buttonLabel = canPay ? 'Continue to payment' : 'Booking unavailable';
  const isCompact = useIsCompactLayout();

  const footer = (
    <FooterSummary label="total, NZD" value={quote ? formatMoney(quote.totalCents) : '—'}>
      <Button
        label={isCompact && canPay ? 'Continue' : buttonLabel}
        aria-label={buttonLabel}
        isDisabled={!canPay || Boolean(quoteError)}
        isLoading={canPay && form.isBusy}
        onPress={form.submit}
      />
    </FooterSummary>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {!canPay && <PaymentUnavailableBanner />}
      {quoteError && !hasFieldErrors(quoteError) ? (
        <Banner
          icon="cloud-off-outline"
          title="We couldn’t get a price"
          message={describeParkingError(quoteError)}
          action={{ label: 'Retry', onPress: form.retryQuote }}
        />
      ) : null}
      <ProductPicker
        products={products}
        selectedProduct={form.product}
        error={form.getError('productId')}
        onSelect={productId => form.change({ productId })}
      />
      <StayFields form={form} />
      {canPay && (
        <View
          style={styles.plate}
          onLayout={event => (plateOffsetRef.current = event.nativeEvent.layout.y)}>
          <PlateField
            plate={values.plate}
            savedPlates={form.savedPlates}
            isRequired={form.product.kind === 'valet'}
            shouldSave={values.shouldSavePlate}
            error={form.getError('plate')}
            onChange={plate => form.change({ plate })}
            onShouldSaveChange={shouldSavePlate => form.change({ shouldSavePlate })}
          />
        </View>
      )}
      <GroomingPicker
        packages={groomingPackages}
        selectedIds={values.groomingIds}
        error={form.getError('groomingIds')}
        onChange={groomingIds => form.change({ groomingIds })}
      />
      {!quoteError && <PriceBreakdown lineItems={quote?.lineItems} />}
      {quote && canPay && <CancellationBanner cancellableUntil={quote.cancellableUntil} />}
      <DiscardChangesSheet hasUnsavedChanges={canPay && form.shouldConfirmDiscard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ plate: { gap: spacing.md } });
