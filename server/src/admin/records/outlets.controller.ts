import {
  outletStore,
  type OutletRow,
  type OutletValues,
} from '../../outlets/outlets-admin.service.js';
import { outletArtworkSchema, outletColorSchema } from '../../outlets/outlets.dto.js';
import {
  createCheckboxField,
  createChoiceField,
  createDecimalField,
  createIntegerField,
  createParagraphField,
  createTextField,
  makeOptional,
  toLabelledOptions,
  toOptions,
} from '../forms/fields.js';
import type { Fields } from '../forms/form.js';
import { hoursField } from '../forms/hours-field.js';
import { OUTLET_ARTWORK_ICONS, OUTLET_CATEGORIES, TERMINALS } from '../web/labels.js';
import { ARCHIVE_WORDING, createCollectionRoutes } from './record-collection.js';

const outletFields: Fields<OutletValues> = {
  name: createTextField({ label: 'Name', maxLength: 60, isHalfWidth: true }),
  specialty: createTextField({
    label: 'Speciality',
    hint: 'A word or two, such as Coffee.',
    maxLength: 30,
    isHalfWidth: true,
  }),
  category: createChoiceField({ label: 'Category' }, toLabelledOptions(OUTLET_CATEGORIES)),
  description: createParagraphField({ label: 'Description', maxLength: 400 }),
  visitMinutes: createIntegerField({
    label: 'Typical visit',
    hint: 'Suggested when this much time is free.',
    unit: 'min',
    min: 5,
    max: 120,
  }),
  terminal: createChoiceField({ label: 'Terminal' }, toLabelledOptions(TERMINALS)),
  airside: createCheckboxField({
    label: 'After security',
    hint: 'Only travellers who have been screened can reach it.',
  }),
  locationDescription: createTextField({
    label: 'Directions',
    hint: 'Such as Level 1, opposite gate 10.',
    maxLength: 120,
    isHalfWidth: true,
  }),
  nearestGate: makeOptional(
    createIntegerField({
      label: 'Nearest gate',
      hint: 'Leave blank if every traveller passes it.',
      min: 1,
      max: 999,
    }),
  ),
  lat: makeOptional(
    createDecimalField({ label: 'Latitude', hint: 'Leave blank to pin it at the terminal.' }),
  ),
  lng: makeOptional(createDecimalField({ label: 'Longitude' })),
  hours: hoursField,
  isTemporarilyClosed: createCheckboxField({
    label: 'Temporarily closed',
    hint: 'Stays listed, but shows as closed whatever its hours.',
  }),
  artwork: createChoiceField(
    { label: 'Illustration' },
    toOptions(outletArtworkSchema.options, OUTLET_ARTWORK_ICONS),
  ),
  color: createChoiceField(
    { label: 'Colour', template: 'swatches' },
    toOptions(outletColorSchema.options),
  ),
};

export const outletRoutes = createCollectionRoutes<OutletRow, OutletValues>({
  path: '/outlets',
  title: 'Outlets',
  noun: 'outlet',
  icon: 'storefront-outline',
  description: 'Shops and eateries in Explore',
  auditArea: 'outlets',
  store: outletStore,
  getName: outlet => outlet.name,
  loadFields: () => outletFields,
  initialValues: { visitMinutes: 15, color: 'forest' },
  sections: [
    {
      title: 'About',
      fieldNames: ['name', 'specialty', 'category', 'description', 'visitMinutes'],
    },
    {
      title: 'Location',
      fieldNames: ['terminal', 'airside', 'locationDescription', 'nearestGate', 'lat', 'lng'],
    },
    {
      title: 'Opening hours',
      description: 'Auckland time. A closing time before the opening time is on the next day.',
      fieldNames: ['hours', 'isTemporarilyClosed'],
    },
    { title: 'Appearance', fieldNames: ['artwork', 'color'] },
  ],
  archiving: {
    ...ARCHIVE_WORDING,
    consequence: 'It leaves Explore, and its offers are hidden. Saved journeys keep their stop.',
  },
  columnTitles: ['Terminal', 'Where'],
  summarize: outlets =>
    outlets.map(outlet => ({
      icon: OUTLET_ARTWORK_ICONS[outlet.artwork],
      color: outlet.color,
      subtitle: `${outlet.specialty} · ${OUTLET_CATEGORIES[outlet.category]}`,
      cells: [TERMINALS[outlet.terminal], outlet.airside ? 'After security' : 'Before security'],
      tag: outlet.isTemporarilyClosed
        ? { label: 'Temporarily closed', tone: 'warning' }
        : { label: 'Published', tone: 'primary' },
    })),
});
