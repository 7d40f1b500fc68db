import { bookingsOf, type Container, type Order, type OrderType } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, QuietText } from '../../../components/card';
import { OrderStatusPill, Pill } from '../../../components/pill';
import { space, touch, useAppTheme } from '../../../components/theme';
import { joinParts } from '../../../utils/format';
import { LoadedItems } from '../common/loaded';
import { useOfficeNavigation } from '../common/routes';
import { useSiteUse, type SiteUse } from '../customers/site-use';
import { CollectButtons, useOrderWork, type ChooseWork } from './collect-buttons';
import { describeBooking } from './container-words';
import { DaysPill } from './days-pill';

/** What stands at all of a customer's sites. Each container starts an order. */
export function OnSiteCard({ use }: { use: SiteUse }): ReactElement {
  const orderWork = useOrderWork();
  return (
    <Card title="On site">
      <LoadedItems source={use.containers} empty="No container stands with this customer.">
        {(container) => (
          <StandingContainer
            key={container.id}
            container={container}
            address={container.site_address}
            bookings={bookingsIn(use, container)}
          >
            <CollectButtons container={container} onChoose={orderWork} />
          </StandingContainer>
        )}
      </LoadedItems>
    </Card>
  );
}

interface SiteProps {
  siteId: string;
  /** The container that the order in the editor names, and its type of work. */
  expectedId: string | null;
  chosenType?: OrderType | null;
  exceptOrderId?: string;
  onChoose: ChooseWork;
}

/** For the order editor: what stands at its site, and the site's other open orders. */
export function SiteContainers(props: SiteProps): ReactElement {
  // The last site's containers must not stand in while the next one's load.
  return <OneSite key={props.siteId} {...props} />;
}

function OneSite(props: SiteProps): ReactElement {
  const { siteId, expectedId, chosenType, exceptOrderId, onChoose } = props;
  const navigation = useOfficeNavigation();
  const use = useSiteUse({ site_id: siteId }, exceptOrderId);
  const orders = use.openOrders.data ?? [];
  return (
    <>
      <LoadedItems source={use.containers} empty="No container stands here.">
        {(container) => (
          <StandingContainer
            key={container.id}
            container={container}
            bookings={bookingsIn(use, container)}
            isExpected={container.id === expectedId}
          >
            <CollectButtons
              container={container}
              chosen={container.id === expectedId ? chosenType : null}
              onChoose={onChoose}
            />
          </StandingContainer>
        )}
      </LoadedItems>
      {orders.length > 0 && (
        <Section>
          <Text variant="labelLarge">Open orders here</Text>
          {orders.map((order) => (
            <RecordLink
              key={order.id}
              name={describeBooking(order)}
              detail={joinParts(order.container_type_name, order.expected_number)}
              onPress={() => navigation.push('Order', { id: order.id })}
            >
              <OrderStatusPill status={order.status} />
            </RecordLink>
          ))}
        </Section>
      )}
    </>
  );
}

const bookingsIn = ({ containers, openOrders }: SiteUse, container: Container): Order[] =>
  bookingsOf(container, containers.data ?? [], openOrders.data ?? []);

interface StandingProps {
  container: Container;
  address?: string | null;
  bookings: Order[];
  isExpected?: boolean;
  children: ReactNode;
}

function StandingContainer(props: StandingProps): ReactElement {
  const { container, address, bookings, isExpected, children } = props;
  const navigation = useOfficeNavigation();
  return (
    <Section>
      <RecordLink
        name={container.number}
        detail={joinParts(container.type_name, address, isExpected && 'Expected')}
        onPress={() => navigation.push('Container', { id: container.id })}
      >
        <DaysPill container={container} />
      </RecordLink>
      {bookings.map((order) => (
        <Pill key={order.id} label={`Booked: ${describeBooking(order)}`} tone="info" />
      ))}
      {children}
    </Section>
  );
}

function Section({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.section, { borderColor: colors.outlineVariant }]}>{children}</View>;
}

interface RecordLinkProps {
  name: string;
  detail: string;
  onPress: () => void;
  /** At the right. */
  children: ReactNode;
}

function RecordLink({ name, detail, onPress, children }: RecordLinkProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="link"
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <View style={styles.heading}>
        <Text variant="titleMedium" style={[styles.name, { color: colors.primary }]}>
          {name}
        </Text>
        {children}
      </View>
      {!!detail && <QuietText>{detail}</QuietText>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, paddingTop: space.s, borderTopWidth: 1 },
  link: { minHeight: touch.least },
  heading: { flexDirection: 'row', gap: space.s },
  pressed: { opacity: 0.6 },
  name: { flex: 1 },
});
