.date-time-picker {
  box-sizing: border-box;
  width: calc(100% - 16px);
  max-width: 420px;
  margin: auto auto 8px;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  font-family: system-ui, sans-serif;
}

.date-time-picker::backdrop {
  background: rgb(0 0 0 / 40%);
}

.date-time-picker form {
  display: grid;
  gap: 12px;
}

.date-time-picker input {
  padding: 16px;
  border: 0;
  border-radius: 12px;
  outline-color: var(--accent-color);
  font: inherit;
  font-size: 26px;
  font-weight: 600;
}

.date-time-picker button {
  height: 52px;
  border: 0;
  border-radius: 12px;
  background: var(--accent-color);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
