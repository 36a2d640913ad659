/** Marks the address of the next instruction. */
export const defineLabel = (name) => ({ labelName: name });

/**
 * Returns a program's bytes and label addresses. `items` is a nested array of bytes, labels, and
 * functions `(address, getLabelAddress) => bytes` for instructions that refer to a label.
 */
export const assembleProgram = (origin, items) => {
  const labels = {};
  const runPass = (getLabelAddress) => {
    const bytes = [];
    for (const item of items.flat(Infinity)) {
      const address = origin + bytes.length;
      if (typeof item === 'number') bytes.push(item);
      else if (typeof item === 'function') bytes.push(...item(address, getLabelAddress));
      else labels[item.labelName] = address;
    }
    return Uint8Array.from(bytes);
  };

  runPass(() => origin);
  const bytes = runPass((name) => {
    if (!(name in labels)) throw new Error(`Undefined label: ${name}`);
    return labels[name];
  });
  return { bytes, labels };
};

export const toBigEndian = (value, byteCount) =>
  Array.from({ length: byteCount }, (_, index) => (value >>> (8 * (byteCount - 1 - index))) & 0xff);

export const toLittleEndian = (value, byteCount) => toBigEndian(value, byteCount).reverse();

export const toAscii = (text) => [...text].map((character) => character.charCodeAt(0));

export const mapRange = (count, createItems) =>
  Array.from({ length: count }, (_, index) => createItems(index));
