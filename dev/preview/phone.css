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

.map {
  position: absolute;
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
