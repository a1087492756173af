import type { Tier } from '../../../src/rewards/tiers.js';

interface SeedOffer {
  outletName: string | null;
  title: string;
  description: string;
  minTier: Tier;
  validDayCount: number;
}

export const OFFERS: SeedOffer[] = [
  {
    outletName: 'Harbour Roast',
    title: 'Free size upgrade',
    description: 'Order any regular hot drink and get a large at no extra cost.',
    minTier: 'Base',
    validDayCount: 45,
  },
  {
    outletName: 'Southern Cellar',
    title: '15% off NZ wine',
    description: 'On two or more bottles of New Zealand wine.',
    minTier: 'Base',
    validDayCount: 60,
  },
  {
    outletName: 'Runway Burger Co',
    title: 'Free kūmara fries',
    description: 'With any burger, at any hour.',
    minTier: 'Base',
    validDayCount: 75,
  },
  {
    outletName: 'Provincial Pies',
    title: 'Pie and coffee for $10',
    description: 'Any pie with a regular coffee, until the cabinet is empty.',
    minTier: 'Base',
    validDayCount: 90,
  },
  {
    outletName: 'Longhaul Books',
    title: 'Second book half price',
    description: 'The cheaper of any two paperbacks is half price.',
    minTier: 'Base',
    validDayCount: 120,
  },
  {
    outletName: null,
    title: 'Free porter service',
    description: 'Ask at either information desk for a hand from the kerb to check-in.',
    minTier: 'Silver',
    validDayCount: 200,
  },
  {
    outletName: 'Tide & Table',
    title: 'Two oysters on us',
    description: 'With any main course from 11:00.',
    minTier: 'Silver',
    validDayCount: 180,
  },
  {
    outletName: 'Hive & Meadow',
    title: '20% off mānuka honey',
    description: 'On jars of 250 g and larger.',
    minTier: 'Silver',
    validDayCount: 150,
  },
  {
    outletName: 'Aurora Beauty Hall',
    title: 'Free travel skincare set',
    description: 'When you spend $120 or more on skincare or fragrance.',
    minTier: 'Gold',
    validDayCount: 90,
  },
  {
    outletName: 'Tailwind Taproom',
    title: 'Free tasting paddle',
    description: 'Four local beers or ciders with any sharing plate. For members aged 18 and over.',
    minTier: 'Gold',
    validDayCount: 120,
  },
  {
    outletName: 'High Country Merino',
    title: '$50 off merino',
    description: 'When you spend $200 or more on full-price knitwear.',
    minTier: 'Gold',
    validDayCount: 160,
  },
  {
    outletName: 'Riverstone Jewellers',
    title: '20% off pounamu',
    description: 'On any pendant, with free engraving of the gift box.',
    minTier: 'Platinum',
    validDayCount: 240,
  },
];
