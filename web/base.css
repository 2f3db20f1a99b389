/* Tokens and components that every page loads. */
@import './styles/tokens.css';
@import './styles/elements.css';
@import './styles/layout.css';
@import './styles/buttons.css';
@import './styles/fields.css';
@import './styles/content.css';
