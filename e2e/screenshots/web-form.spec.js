import {test} from '../support/fixtures';
import {WEB_FORM_JOURNEYS} from '../support/webFormStates';

for (const [name, runJourney] of Object.entries(WEB_FORM_JOURNEYS)) {
  test(`web form: ${name}`, ({page, organizer, server, capture}) =>
    runJourney({page, organizer, server}, state =>
      capture(`web-form-${state}`),
    ));
}
