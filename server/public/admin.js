/* global document, window, DOMParser */
// Progressive enhancement: every page and form also works without this script.

const LIVE_REFRESH_INTERVAL_MS = 30_000;
const LIVE_REFRESH_TIMEOUT_MS = 10_000;

function selectAll(selector, root = document) {
  return [...root.querySelectorAll(selector)];
}

function listTextInputs(row) {
  return selectAll('input:not([type=checkbox])', row);
}

/** Hides the blank rows of a repeating group, except the first. */
function hideBlankRows(group) {
  selectAll('[data-row]', group).forEach((row, index) => {
    row.hidden = index > 0 && listTextInputs(row).every(input => input.value === '');
  });
  updateAddButton(group);
}

function updateAddButton(group) {
  group.querySelector('[data-add-row]').disabled = !group.querySelector('[data-row][hidden]');
}

function addRow(group) {
  const row = group.querySelector('[data-row][hidden]');
  row.hidden = false;
  row.querySelector('input').focus();
  updateAddButton(group);
}

function removeRow(group, row) {
  for (const input of listTextInputs(row)) input.value = '';
  // `addRow` reuses the row, and a new gate range must start as screened.
  for (const checkbox of selectAll('[type=checkbox]', row)) checkbox.checked = true;
  hideBlankRows(group);
  group.querySelector('[data-add-row]').focus();
}

function copyDayToEveryDay(sourceDay) {
  const values = selectAll('select, input', sourceDay).map(control => control.value);
  for (const day of selectAll('[data-rows]', sourceDay.parentElement)) {
    selectAll('select, input', day).forEach((control, index) => (control.value = values[index]));
    hideBlankRows(day);
  }
}

function enhanceRepeatingGroup(group) {
  hideBlankRows(group);
  group.addEventListener('click', ({ target }) => {
    if (!target.closest('button')) return;
    if (target.closest('[data-add-row]')) addRow(group);
    if (target.closest('[data-remove-row]')) removeRow(group, target.closest('[data-row]'));
    if (target.closest('[data-copy-day]')) copyDayToEveryDay(group);
    group.dispatchEvent(new Event('input', { bubbles: true }));
  });
}

function guardUnsavedChanges(form) {
  let hasChanges = form.dataset.guardUnsaved === 'changed';
  form.addEventListener('input', () => (hasChanges = true));
  form.addEventListener('submit', () => (hasChanges = false));
  window.addEventListener('beforeunload', event => hasChanges && event.preventDefault());
}

/** Keeps a preset and a typed wait from being chosen together. */
function enhanceWaitForm(form) {
  form.addEventListener('input', ({ target }) => {
    if (target.type === 'radio') form.elements.typedWaitMin.value = '';
    else selectAll('[type=radio]', form).forEach(radio => (radio.checked = false));
  });
}

/** A typed date changes on each digit, so the keyboard submits with Enter instead. */
function submitOnChange(form) {
  let isTyping = false;
  form.addEventListener('keydown', ({ target }) => (isTyping = target.type === 'date'));
  form.addEventListener('pointerdown', () => (isTyping = false));
  form.addEventListener('change', () => isTyping || form.requestSubmit());
}

function ignoreRepeatedSubmission(event) {
  if (event.target.method !== 'post') return;
  if (event.target.querySelector('[aria-busy=true]')) event.preventDefault();
  else event.submitter?.setAttribute('aria-busy', 'true');
}

/** Rejects on a redirect, which means that the session has ended. */
async function fetchCurrentPage() {
  const signal = AbortSignal.timeout(LIVE_REFRESH_TIMEOUT_MS);
  const response = await fetch(window.location.pathname, { redirect: 'error', signal });
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

async function refreshLiveRegions() {
  const regions = selectAll('[data-live]');
  if (regions.length === 0 || document.hidden) return;

  const page = await fetchCurrentPage().catch(() => null);
  for (const region of regions) {
    const currentRegion = page?.getElementById(region.id);
    region.classList.toggle('is-outdated', !currentRegion);
    const isInUse = region.querySelector(':focus-visible, :popover-open, [aria-busy=true]');
    if (currentRegion && !isInUse) region.replaceWith(currentRegion);
  }
}

selectAll('[data-rows]').forEach(enhanceRepeatingGroup);
selectAll('[data-guard-unsaved]').forEach(guardUnsavedChanges);
selectAll('[data-wait-form]').forEach(enhanceWaitForm);
selectAll('[data-submit-on-change]').forEach(submitOnChange);
selectAll('[popover][data-open]').forEach(popover => popover.showPopover());
// A scanner types into the input, so its next scan must replace a value that was not found.
document.querySelector('#lookup')?.select();

document.addEventListener('submit', ignoreRepeatedSubmission);
// The back button can restore a page whose button still shows progress.
window.addEventListener('pageshow', () => {
  selectAll('[aria-busy]').forEach(button => button.removeAttribute('aria-busy'));
});
document.addEventListener('visibilitychange', refreshLiveRegions);
setInterval(refreshLiveRegions, LIVE_REFRESH_INTERVAL_MS);
