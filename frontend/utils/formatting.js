const VISIBLE_ID_CHARACTER_COUNT = 3;
const BYTES_PER_KB = 1024;

const integerFormat = new Intl.NumberFormat('en-US');
const amountFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

export function formatInteger(value) {
  return integerFormat.format(value);
}

export function formatCurrency(amountCents) {
  return `R\u00A0${amountFormat.format(amountCents / 100)}`;
}

export function formatFileSize(sizeBytes) {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  return sizeKb < BYTES_PER_KB ? `${sizeKb} KB` : `${(sizeKb / BYTES_PER_KB).toFixed(1)} MB`;
}

export function maskIdNumber(idNumber) {
  const maskedCharacterCount = idNumber.length - VISIBLE_ID_CHARACTER_COUNT;
  return `${'•'.repeat(maskedCharacterCount)} ${idNumber.slice(maskedCharacterCount)}`;
}

export function formatNameInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join('');
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatRoute({ entryPostName, exitPostName }, t) {
  const key = entryPostName === exitPostName ? 'route.samePost' : 'route.differentPosts';
  return t(key, { entryPostName, exitPostName });
}
