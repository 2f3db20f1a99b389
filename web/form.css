@import './form/styles/event.css';
@import './form/styles/steps.css';
@import './form/styles/signature.css';
@import './form/styles/receipt.css';
