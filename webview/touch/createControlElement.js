import { STICK_TRAVEL } from './readTouch';

const createIcon = (shapes) => `<svg viewBox="0 0 24 24" aria-hidden="true">${shapes}</svg>`;
const createArrow = (degrees) =>
  createIcon(`<path class="solid" d="M12 8l5 7H7z" transform="rotate(${degrees} 12 12)"/>`);

// By label or control name. An old WebView's fonts may lack these symbols.
const ICONS = {
  '✕': createIcon('<path d="M6 6l12 12M18 6L6 18"/>'),
  '○': createIcon('<circle cx="12" cy="12" r="7.5"/>'),
  '□': createIcon('<path d="M5.5 5.5h13v13h-13z"/>'),
  '△': createIcon('<path d="M12 4.5L20 18H4z"/>'),
  'C▲': createArrow(0),
  'C▶': createArrow(90),
  'C▼': createArrow(180),
  'C◀': createArrow(270),
  menu: createIcon('<path d="M5 7h14M5 12h14M5 17h14"/>'),
  fastForward: createIcon('<path class="solid" d="M5 8l6 4-6 4zM14 8l6 4-6 4z"/>'),
  rewind: createIcon('<path class="solid" d="M19 8l-6 4 6 4zM10 8l-6 4 6 4z"/>'),
};

const PAD_MARKUP = ['up', 'right', 'down', 'left']
  .map((name, index) => `<div class="arm ${name}">${createArrow(index * 90)}</div>`)
  .join('');

const createPad = (element, control, labels) => {
  element.setAttribute('aria-label', labels.directions);
  element.innerHTML = PAD_MARKUP;
  return (values) => {
    for (const arm of element.children) {
      arm.classList.toggle('pressed', Boolean(values[arm.classList[1]]));
    }
  };
};

const createStick = (element, { name, width }, labels) => {
  element.setAttribute('aria-label', labels.stick);
  element.innerHTML = '<div class="knob"></div>';
  const knob = element.firstChild;
  return (values) => {
    const getOffset = (negativeName, positiveName) =>
      ((values[name + positiveName] ?? 0) - (values[name + negativeName] ?? 0)) *
      (width / 2) *
      STICK_TRAVEL;
    const [offsetX, offsetY] = [getOffset('Left', 'Right'), getOffset('Up', 'Down')];
    knob.style.transform = `translate(${offsetX}px, ${offsetY}px)`;
    knob.classList.toggle('pressed', offsetX !== 0 || offsetY !== 0);
  };
};

const createButton = (element, { name, label }, labels) => {
  const text = label ?? labels[name];
  const icon = ICONS[label ?? name];
  element.setAttribute('aria-label', text);
  if (icon) element.innerHTML = icon;
  else element.textContent = text;
  return (values) => element.classList.toggle('pressed', Boolean(values[name]));
};

/** Returns a touch control's `element`, and `showValues(values)`, which draws what is pressed. */
export const createControlElement = (control, labels) => {
  const element = document.createElement('div');
  element.className = `control ${control.type}`;
  element.dataset.name = control.name;
  element.setAttribute('role', 'button');
  const createContent = { pad: createPad, stick: createStick }[control.type] ?? createButton;
  return { element, showValues: createContent(element, control, labels) };
};
