import iconPaths from '@mdi/js';

const pathsByExportName: Record<string, unknown> = iconPaths;

/** @param name A Material Design Icons name, such as `car-outline`, as the app uses. */
export function renderIcon(name: string): string {
  const exportName = `mdi-${name}`.replace(/-(.)/g, (_match, letter) => letter.toUpperCase());
  const path = pathsByExportName[exportName];
  if (typeof path !== 'string') throw new Error(`@mdi/js has no icon named ${name}`);
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}
