html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

input[type='datetime-local'] {
  flex: 1;
  min-width: 0;
  height: 46px;
  padding: 0;
  border: 0;
  background: none;
  font: 18px Roboto;
}

/* Until it is focused, the field shows the app's date format in place of the browser's. */
input:not(:focus-within)::-webkit-datetime-edit,
input:focus-within + span {
  opacity: 0;
}

input + span {
  position: absolute;
  font: 18px Roboto;
  pointer-events: none;
}

@supports not selector(::-webkit-datetime-edit) {
  input + span {
    display: none;
  }
}

.map {
  position: absolute;
  background: rgb(8 112 180 / 18%);
  touch-action: none;
}

.map button {
  position: absolute;
  padding: 4px;
  border: 0;
  border-radius: 24px;
  background: none;
  translate: -50% -50%;
  cursor: pointer;
}

.map small {
  position: absolute;
  bottom: 8px;
  left: 8px;
  font: 11px Roboto;
}
