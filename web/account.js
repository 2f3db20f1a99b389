// Entry of the web platform. Every page also works without it.
import {restrictCodeToDigits} from './account/codeCells';
import {enableCopyButtons} from './account/copyButtons';
import {enableInstantFilters} from './account/instantFilters';
import {enableLiveUpdates} from './account/liveUpdates';
import {preventDoubleSubmits} from './account/submitGuard';

document.documentElement.classList.add('has-script');
enableCopyButtons();
enableInstantFilters();
enableLiveUpdates();
preventDoubleSubmits();
restrictCodeToDigits();
