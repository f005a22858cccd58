#dev-panel {
  --accent: #8ab4f8;
  --border: 1px solid #565b64;

  color: #f1f3f5;
  color-scheme: dark;
  accent-color: var(--accent);
  font-size: 14px;

  h1 {
    margin: 0 0 12px;
    font: 20px RobotoSlab-Bold;
  }

  h2 {
    margin: 0;
    font: 15px Roboto-Bold;
  }

  p {
    margin: 0;
    color: #c4c8ce;
    overflow-wrap: anywhere;
  }

  p[role='alert'] {
    width: 100%;
    color: #ffb4ab;
  }

  strong {
    display: block;
    color: #fff;
    font: 28px Roboto-Bold;
    letter-spacing: 4px;
    user-select: all;
  }

  section, fieldset:not([hidden]) {
    display: flex;
    flex-direction: column;
    gap: 10px;
  }

  section {
    margin-bottom: 12px;
    padding: 14px;
    border-radius: 10px;
    background: #2d3036;
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  fieldset[disabled], button[disabled] {
    opacity: 0.45;
  }

  button, input[type='text'] {
    box-sizing: border-box;
    height: 32px;
    padding: 0 10px;
    border: var(--border);
    border-radius: 6px;
    background: #202226;
    color: inherit;
    font: inherit;
  }

  button {
    flex: 1;
    background: #41464e;
    white-space: nowrap;
  }

  button:enabled:hover {
    background: #565b64;
    cursor: pointer;
  }

  .field, .checkbox, .actions {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  .actions {
    flex-wrap: wrap;
  }

  .actions p[role='alert'] {
    order: 1;
  }

  .field > :first-child {
    flex: 0 0 76px;
    color: #c4c8ce;
  }

  .field > :nth-child(2) {
    flex: 1;
    min-width: 0;
  }

  .value {
    flex: 0 0 56px;
    text-align: right;
  }

  .checkboxes {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
    gap: 8px;
  }

  .choices {
    display: flex;
    border: var(--border);
    border-radius: 6px;
  }

  .choices label {
    position: relative;
    flex: 1;
    border-radius: 5px;
    line-height: 30px;
    text-align: center;
  }

  .choices label:has(:checked) {
    background: var(--accent);
    color: #000;
  }

  .choices label:has(:focus-visible) {
    outline: 2px solid #fff;
  }

  .choices input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}
