import { formatCents } from '../../lib/money.js';
import {
  groomingPackageStore,
  parkingProductStore,
  type GroomingPackageRow,
  type ProductRow,
} from '../../parking/catalogue-admin.service.js';
import {
  createChoiceField,
  createIntegerField,
  createMoneyField,
  createTextField,
  toLabelledOptions,
} from '../forms/fields.js';
import { PRODUCT_KINDS } from '../web/labels.js';
import { ARCHIVE_WORDING, createCollectionRoutes } from './record-collection.js';

type EditableValues<Row> = Omit<Row, 'id' | 'version' | 'archivedAt'>;

const MAX_PRICE_CENTS = 100_000;
const PRICE_DESCRIPTION = 'Prices include GST. A change never alters an existing booking.';
const ARCHIVING = {
  ...ARCHIVE_WORDING,
  consequence: 'It can no longer be booked. Existing bookings stay as they are.',
};

const nameField = createTextField({ label: 'Name', maxLength: 40 });
const descriptionField = createTextField({
  label: 'Description',
  hint: 'One line under the name in the app.',
  maxLength: 120,
});

const productRoutes = createCollectionRoutes<ProductRow, EditableValues<ProductRow>>({
  path: '/parking-products',
  title: 'Parking products',
  noun: 'parking product',
  icon: 'parking',
  description: 'What members can book',
  auditArea: 'parking',
  store: parkingProductStore,
  getName: product => product.name,
  loadFields: () => ({
    name: nameField,
    description: descriptionField,
    kind: createChoiceField(
      { label: 'Type', hint: 'A valet booking requires a licence plate.' },
      toLabelledOptions(PRODUCT_KINDS),
    ),
    transferMinutes: createIntegerField({
      label: 'Transfer to the terminal',
      hint: 'Added to the traveller’s journey.',
      unit: 'min',
      min: 0,
      max: 120,
    }),
    ratePerDayCents: createMoneyField({ label: 'Daily rate', min: 100, max: MAX_PRICE_CENTS }),
    minHours: createIntegerField({ label: 'Minimum charge', unit: 'hours', min: 0, max: 720 }),
  }),
  sections: [
    { title: 'About', fieldNames: ['name', 'description', 'kind', 'transferMinutes'] },
    { title: 'Price', description: PRICE_DESCRIPTION, fieldNames: ['ratePerDayCents', 'minHours'] },
  ],
  archiving: ARCHIVING,
  columnTitles: ['Rate', 'Minimum', 'Transfer'],
  summarize: products =>
    products.map(product => ({
      icon: product.kind === 'valet' ? 'car-key' : 'parking',
      subtitle: product.description,
      cells: [
        `${formatCents(product.ratePerDayCents)} a day`,
        `${product.minHours} h minimum`,
        `${product.transferMinutes} min away`,
      ],
      tag: { label: 'On sale', tone: 'primary' },
    })),
});

const groomingRoutes = createCollectionRoutes<
  GroomingPackageRow,
  EditableValues<GroomingPackageRow>
>({
  path: '/grooming-packages',
  title: 'Grooming packages',
  noun: 'grooming package',
  icon: 'car-wash',
  description: 'Extras on a parking booking',
  auditArea: 'parking',
  store: groomingPackageStore,
  getName: groomingPackage => groomingPackage.name,
  loadFields: () => ({
    name: nameField,
    description: descriptionField,
    priceCents: createMoneyField({ label: 'Price', min: 0, max: MAX_PRICE_CENTS }),
  }),
  sections: [
    { title: 'About', fieldNames: ['name', 'description'] },
    { title: 'Pricing', description: PRICE_DESCRIPTION, fieldNames: ['priceCents'] },
  ],
  archiving: ARCHIVING,
  columnTitles: ['Price'],
  summarize: groomingPackages =>
    groomingPackages.map(({ description, priceCents }) => ({
      icon: 'car-wash',
      subtitle: description,
      cells: [formatCents(priceCents)],
      tag: { label: 'On sale', tone: 'primary' },
    })),
});

export const parkingRoutes = [...productRoutes, ...groomingRoutes];
