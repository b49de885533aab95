import { createElement } from './elements.js';
import { FORM_GROUPS } from './forms.js';
import { renderState } from './render-state.js';

const REFRESH_INTERVAL_MS = 2000;

const environmentSelect = document.getElementById('environment');
const accountSelect = document.getElementById('account');
const targetSelects = { environment: environmentSelect, accountId: accountSelect };

function showStatus(textContent, className = '') {
  Object.assign(document.getElementById('status'), { textContent, className });
}

const showError = (error) => showStatus(error.message, 'error');

async function refreshState() {
  const response = await fetch('control/state');
  renderState(await response.json(), environmentSelect, accountSelect);
}

async function callControl(control, input) {
  const response = await fetch(`control/${control}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
  });
  if (!response.ok) throw new Error((await response.json()).error);
  await refreshState();
}

function readInput(form, fields, targetKeys) {
  const formData = new FormData(form);
  const fieldEntries = fields.map(({ name, parse = String, emptyValue }) => {
    const text = formData.get(name);
    return [name, text ? parse(text) : emptyValue];
  });
  const targetEntries = targetKeys.map((key) => [key, targetSelects[key].value]);
  return Object.fromEntries([...targetEntries, ...fieldEntries]);
}

function createField({ name, label, optionList, placeholder = '', parse }) {
  const typeProperties = parse === Number ? { type: 'number', step: 'any' } : {};
  const input = optionList
    ? createElement('select', { name })
    : createElement('input', { name, placeholder, ...typeProperties });
  if (optionList) input.dataset.optionList = optionList;
  return createElement('label', {}, [label, input]);
}

function createForm([control, buttonText, ...fields], targetKeys) {
  const button = createElement('button', {}, [buttonText]);
  const form = createElement('form', { ariaLabel: buttonText }, [
    ...fields.map(createField),
    button,
  ]);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    callControl(control, readInput(form, fields, targetKeys)).then(
      () => showStatus(`${buttonText}: done`),
      showError,
    );
  });
  return form;
}

for (const { title, targetKeys, forms } of FORM_GROUPS) {
  const children = [
    createElement('h2', {}, [title]),
    ...forms.map((form) => createForm(form, targetKeys)),
  ];
  document.getElementById('forms').append(createElement('section', {}, children));
}

const refreshOrShowError = () => refreshState().catch(showError);
environmentSelect.addEventListener('change', refreshOrShowError);
accountSelect.addEventListener('change', refreshOrShowError);
setInterval(refreshOrShowError, REFRESH_INTERVAL_MS);
refreshOrShowError();
