import type { Outlet } from '../../outlets/outlets.dto.js';
import { TERMINALS } from '../web/labels.js';
import { createChoiceField, makeOptional } from './fields.js';
import type { Field } from './form.js';

/** The value is the id of one of `outlets`, or null. */
export function createOutletField(outlets: Outlet[], hint: string): Field<string | null> {
  const options = outlets.map(({ id, name, terminal }) => ({
    value: id,
    label: `${name} (${TERMINALS[terminal]})`,
  }));
  return makeOptional(createChoiceField({ label: 'Outlet', hint, template: 'select' }, options));
}
