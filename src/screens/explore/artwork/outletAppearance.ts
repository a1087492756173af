import type { Outlet } from '../../../api/generated';
import type { MapPin } from '../../../services';
import { outletPalettes, type OutletPalette } from '../../../theme/outletPalettes';
import { ARTWORK_ICONS, type ArtworkIcons } from './artworkIcons';

export interface OutletAppearance {
  palette: OutletPalette;
  icons: ArtworkIcons;
}

/** A server can add artwork and colours that an installed app does not have, hence the fallbacks. */
export function getOutletAppearance({ artwork, color }: Outlet): OutletAppearance {
  return {
    palette: outletPalettes[color] ?? outletPalettes.forest,
    icons: ARTWORK_ICONS[artwork] ?? ARTWORK_ICONS.convenience,
  };
}

export function createOutletPin(outlet: Outlet): MapPin {
  const { palette, icons } = getOutletAppearance(outlet);
  return {
    id: outlet.id,
    title: outlet.name,
    coordinates: { lat: outlet.lat, lng: outlet.lng },
    color: palette.main,
    icon: icons[0],
  };
}
