// Entry of the web platform. Every page also works without it.
import {restrictCodeToDigits} from './account/codeCells';
import {enableCopyButtons} from './account/copyButtons';
import {enableInstantFilters} from './account/instantFilters';
import {enableLiveUpdates} from './account/liveUpdates';
import {preventDoubleSubmits} from './account/submitGuard';

enableCopyButtons();
enableInstantFilters();
enableLiveUpdates();
preventDoubleSubmits();
restrictCodeToDigits();
