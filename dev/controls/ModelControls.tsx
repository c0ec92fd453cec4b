import { callDevRoute, useDevRoute } from '../devApi';

const MODEL_PATH = '/dev/model';

export default function ModelControls() {
  const state = useDevRoute<{ isFailing: boolean }>(MODEL_PATH);
  if (!state) return null;
  return (
    <section>
      <h2>Language model</h2>
      <button onClick={() => callDevRoute('PUT', MODEL_PATH, { isFailing: !state.isFailing })}>
        {state.isFailing ? 'Restore the model' : 'Make the model fail'}
      </button>
    </section>
  );
}
