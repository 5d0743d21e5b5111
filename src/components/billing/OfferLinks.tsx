import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Checkout } from '../../hooks/queries/useCheckout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const LEGAL_ROUTES = ['Terms', 'Privacy'] as const;

export function OfferLinks({ checkout }: { checkout: Checkout }): ReactElement {
  const navigation = useAppNavigation();
  const isRestoring = checkout.runningAction === 'restore';
  return (
    <View style={styles.links}>
      <Touchable
        label="Restore purchases"
        onPress={checkout.restorePurchases}
        isDisabled={checkout.isBusy}
        aria-busy={isRestoring}
      >
        <AppText preset="captionStrong" color="accent" align="center">
          {isRestoring ? 'Restoring…' : 'Restore'}
        </AppText>
      </Touchable>
      {LEGAL_ROUTES.map((routeName) => (
        <Touchable
          key={routeName}
          role="link"
          label={routeName}
          onPress={() => navigation.navigate(routeName)}
        >
          <AppText preset="caption" color="textSecondary" align="center">
            {routeName}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
