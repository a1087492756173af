import type { Outlet } from '../../outlets/outlets.dto.js';
import { TERMINALS } from '../web/labels.js';
import { createChoiceField, makeOptional } from './fields.js';
import type { Field } from './form.js';

/** The value is the id of one of `outlets`, or null. */
export function createOutletField(outlets: Outlet[], hint: string): Field<string | null> {
  const options = outlets.map(outlet => ({
    value: outlet.id,
    label: formatOutletLabel(outlet, outlets),
  }));
  return makeOptional(createChoiceField({ label: 'Outlet', hint, template: 'select' }, options));
}

/** Adds the location if another of `outlets` has the same name and terminal. */
function formatOutletLabel({ id, name, terminal, locationDescription }: Outlet, outlets: Outlet[]) {
  const isAmbiguous = outlets.some(
    other => other.id !== id && other.name === name && other.terminal === terminal,
  );
  return `${name} (${TERMINALS[terminal]}${isAmbiguous ? `, ${locationDescription}` : ''})`;
}
