import { version } from '../../../package.json';
import {
  HeroCard,
  ListCard,
  ListRow,
  Overline,
  Screen,
  ScreenHeader,
  Text,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  return (
    <Screen header={<ScreenHeader title="About" onBack={() => navigation.goBack()} />}>
      <HeroCard>
        <Text variant="metadata">version {version}</Text>
        <Text variant="displayCompact">Godwit</Text>
        <Text color="textSecondary">
          Named for the kuaka, which flies non-stop from Alaska to Auckland’s harbours every spring.
        </Text>
      </HeroCard>

      <Overline>your privacy</Overline>
      <ListCard>
        <ListRow
          icon="cellphone-lock"
          title="Your trips"
          subtitle="Saved only on this phone, unless you sign in. Your account then keeps them until about 30 days after the flight."
        />
        <ListRow
          icon="map-marker-outline"
          title="Your start point"
          subtitle="Sent to the airport’s own server to work out your travel time. Godwit never tracks your location."
        />
      </ListCard>

      <Overline>data credits</Overline>
      <ListCard>
        <ListRow
          title="Addresses"
          subtitle="Sourced from the LINZ Data Service (Toitū Te Whenua Land Information New Zealand) and licensed for reuse under CC BY 4.0."
        />
        <ListRow
          title="Roads and travel times"
          subtitle="Routed with Valhalla on map data © OpenStreetMap contributors, under the Open Database Licence."
        />
        <ListRow
          title="Flights"
          subtitle="From the airport’s flight feed, with city names from Open Travel Data. Your airline has the final word on times and gates."
        />
        <ListRow title="Maps" subtitle="Outlet maps by Google Maps." />
        <ListRow
          title="Type and icons"
          subtitle="Bricolage Grotesque and JetBrains Mono (SIL Open Font Licence), and Material Design Icons (Apache 2.0)."
        />
      </ListCard>
    </Screen>
  );
}
