/* eslint-env browser */
const pin = document.querySelector('.pin');

for (const key of document.querySelectorAll('[data-key]')) {
  key.addEventListener('click', () => {
    const typed = key.dataset.key
      ? pin.value + key.dataset.key
      : pin.value.slice(0, -1);
    pin.value = typed.slice(0, pin.maxLength);
  });
}
