import { DAY_MS, formatDate } from '../../src/utils/time';
import { callDevRoute, useDevRoute } from '../devApi';

interface Clock {
  currentTime: string;
}

async function advanceOneDay(): Promise<void> {
  const { currentTime } = await callDevRoute<Clock>('GET', '/dev/clock');
  await callDevRoute('PUT', '/dev/clock', { currentTime: new Date(Date.parse(currentTime) + DAY_MS) });
  await callDevRoute('POST', '/dev/jobs/run');
  location.reload();
}

export default function ClockControls() {
  const clock = useDevRoute<Clock>('/dev/clock');
  return (
    <section>
      <h2>Server clock</h2>
      <button onClick={advanceOneDay}>Next day</button>
      {clock && formatDate(clock.currentTime, 'monthDayTime')}
    </section>
  );
}
