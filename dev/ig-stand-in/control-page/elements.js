export function createElement(tagName, properties = {}, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Skips an identical render, which would close an open menu or clear a text selection. */
function replaceIfChanged(parent, children) {
  const html = children.map((child) => child.outerHTML).join('');
  if (parent.innerHTML !== html) parent.replaceChildren(...children);
}

/** `options` is a list of `[value, text]`. The selection is kept while its value exists. */
export function renderOptions(select, options) {
  const selectedValue = select.value;
  replaceIfChanged(
    select,
    options.map(([value, text]) => createElement('option', { value }, [text])),
  );
  if (options.some(([value]) => value === selectedValue)) select.value = selectedValue;
}

/** Each row is an object whose keys are the column headings. */
export function renderTable(id, rows) {
  const createRow = (tagName, cells) =>
    createElement(
      'tr',
      {},
      cells.map((cell) => createElement(tagName, {}, [String(cell ?? '–')])),
    );
  const content =
    rows.length === 0
      ? createElement('p', {}, ['None'])
      : createElement('table', {}, [
          createRow('th', Object.keys(rows[0])),
          ...rows.map((row) => createRow('td', Object.values(row))),
        ]);
  replaceIfChanged(document.getElementById(id), [content]);
}
