// Entry of the guardian's copy.
const printButton = document.getElementById('print-button');
printButton.addEventListener('click', () => window.print());
