import assert from 'node:assert/strict';
import { uniqueJpeg } from '../../../server/test/support/photos';
import { numbersFor } from './truth';

const isOpen = ({ toDo, draft }) => toDo || draft === 'completion';

/** What each kind of mistake makes of a container's number as it is typed. */
const TYPED = {
  none: (number) => number.toLowerCase(),
  // Only a number that the yard has can be recognised without its dash.
  'no dash': (number) => number.replace(/-([0-3])/, '$1'),
  'wrong job': (number) => number,
  'a number that nobody has': (number) => number.replace('SIM', 'S1M'),
  "another container's number": (number) =>
    number.replace(/\d/, (digit) => `${(Number(digit) + 1) % 5}`),
};
export const MISTAKES = Object.keys(TYPED);

/** The drivers, who act only on what their phones show. Each method is an event of a day. */
export class Crew {
  constructor(private day) {}

  start(event) {
    return this.onJob(event, isOpen, ({ actions }, { job }) => actions.start(job.id));
  }

  async photograph(event) {
    const bytes = await uniqueJpeg();
    await this.onJob(event, isOpen, async ({ actions }, { job, forms }, phone) => {
      const taken = forms.completion?.photos.length ?? 0;
      if (taken < 3) await actions.addPhoto(job.id, phone.shoot(bytes));
    });
  }

  async complete({ numbers, mistake, ...event }) {
    const { witness } = this.day;
    await this.day.driveToNextStop();
    const bytes = await uniqueJpeg();
    const typed = Object.entries(numbers).map(([field, number]) => [field, TYPED[mistake](number)]);
    await this.onJob(event, isOpen, async (app, { job }, phone) => {
      const { actions } = app;
      await actions.start(job.id);
      await actions.acceptChange(job.id);
      const form = app.job(job.id).forms.completion;
      if (!form?.photos.length) await actions.addPhoto(job.id, phone.shoot(bytes));
      witness.workInHand = { numbers, happened: mistake !== 'wrong job' };
      const savedBefore = witness.reports.size;
      // A form that came back is sent again as it is.
      const entries = form?.returned ? {} : Object.fromEntries(typed);
      const errors = await actions.complete(job.id, entries);
      if (errors && form?.returned) return;
      assert.equal(errors, null);
      assert.equal(witness.reports.size, savedBefore + 1, 'the phone said saved before it was');
    });
  }

  standByIt(event) {
    return this.onJob(
      event,
      ({ mustChoose }) => mustChoose,
      ({ actions }, { job }) => actions.keepAsFirstOrdered(job.id),
    );
  }

  /** Adds the weight and a photo, and puts right a number that was mistyped. */
  async add(event) {
    const bytes = await uniqueJpeg();
    const deedOf = ({ completion }) =>
      completion?.canAdd && this.day.truth.deedOfAction.get(completion.key);
    await this.onJob(event, deedOf, async ({ actions }, view, phone) => {
      const { job, completion } = view;
      if (completion.photoCount < 5 && !view.forms.addition?.photos.length) {
        await actions.addPhoto(job.id, phone.shoot(bytes), { kind: 'addition' });
      }
      const numbers = numbersFor(completion.work.type, deedOf(view).numbers);
      assert.equal(await actions.addToJob(job.id, { ...numbers, weight_note: '2.4 t' }), null);
    });
  }

  attempt(event) {
    return this.onJob(event, isOpen, ({ actions }, { job }) =>
      actions.reportAttempt(job.id, 'Drive blocked'),
    );
  }

  tidyUp(event) {
    return this.onJob(event, isOpen, async ({ actions }, { job }) => {
      await actions.dismissNotice(job.id);
      await actions.discardForm(job.id);
    });
  }

  refresh({ phone }) {
    void this.day.phones[phone].app.sync?.refresh();
  }

  async handOver({ phone: index, driver }) {
    const { phones, drivers, timeline, weathers } = this.day;
    const phone = phones[index];
    void phone.app.account.signOut();
    await timeline.pass(0);
    // Signing in needs signal, which the yard has.
    const { weather } = phone.link;
    phone.link.weather = weathers.good;
    if (phone.app) await phone.signIn(drivers[driver]);
    phone.link.weather = weather;
  }

  async openTab({ phone: index }) {
    const phone = this.day.phones[index];
    if (phone.apps.size < 2) await phone.launch();
  }

  /** Acts on one of the phone's jobs that suit. The app may die on the way. */
  private async onJob({ phone: index, job: choice }, suits, act) {
    const { phones, office, timeline } = this.day;
    const phone = phones[index];
    const app = [...phone.apps][choice % phone.apps.size];
    if (!app?.sync) return;
    const driverId = app.account.connection.value.user.id;
    for (const { job } of app.view.jobs) {
      assert(office.assignments.has(`${driverId} ${job.id}`), "a driver sees another's order");
    }
    const views = app.view.jobs.filter(suits).sort((a, b) => a.job.number - b.job.number);
    if (views.length > 0) await timeline.settle(act(app, views[choice % views.length], phone), 0);
  }
}
