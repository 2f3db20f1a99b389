/* The home page and the organizer's pages. */
@import './account/styles/frame.css';
@import './account/styles/controls.css';
@import './account/styles/codeCells.css';
@import './account/styles/home.css';
@import './account/styles/eventList.css';
@import './account/styles/event.css';
@import './account/styles/responseTable.css';
@import './account/styles/response.css';
