/* The guardian's copy and the privacy page. */
@import './document/screen.css';
@import './document/print.css';
