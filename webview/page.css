@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');
}

body {
  --navy: #0e1a21;
  --surface: #162933;
  --raised: #213e4d;
  --cream: #fff5e8;
  --muted: #a9bac4;
  --coral: #e76a54;
  --amber: #f4b13e;
  --mint: #9adbd0;
  --sky: #bfd9ff;
  --rose: #ffc6c0;
  margin: 0;
  overflow: hidden;
  background: #000;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* Nothing shows before the game runs, so a failed load never reveals RetroArch's menu. */
body:not(.started) > div {
  visibility: hidden;
}

#viewport {
  position: fixed;
  background: #000;
}

#canvas {
  display: block;
  width: 100%;
  height: 100%;
  outline: none;
}

#touch-controls {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  color: var(--cream);
  font-family: Figtree, sans-serif;
  font-weight: 700;
  touch-action: none;
}

.control,
.arm,
.knob {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
}

.control {
  border-radius: 999px;
  background: var(--surface);
  white-space: nowrap;
}

.control svg {
  width: 1.5em;
  height: 1.5em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.control .solid {
  fill: currentColor;
}

.face,
.shoulder,
.knob {
  background: var(--raised);
  box-shadow:
    inset 0 1px 0 rgba(255, 245, 232, 0.14),
    0 3px 0 rgba(0, 0, 0, 0.35);
}

.face {
  font-size: 1.35em;
}

.face svg {
  width: 1.25em;
  height: 1.25em;
}

.shoulder {
  border-radius: 0.9em;
}

.system,
.hotkey {
  color: var(--muted);
  box-shadow: inset 0 0 0 1px rgba(169, 186, 196, 0.22);
}

.system {
  font-size: 0.8em;
}

.pad,
.stick {
  box-shadow: inset 0 0 0 1px rgba(169, 186, 196, 0.14);
}

/* The centre of the cross. */
.pad::before {
  content: '';
  width: 32%;
  height: 32%;
  background: var(--raised);
}

.arm {
  width: 31%;
  height: 31%;
  background: var(--raised);
}

.arm.up {
  top: 4.5%;
  border-radius: 26% 26% 0 0;
}

.arm.right {
  right: 4.5%;
  border-radius: 0 26% 26% 0;
}

.arm.down {
  bottom: 4.5%;
  border-radius: 0 0 26% 26%;
}

.arm.left {
  left: 4.5%;
  border-radius: 26% 0 0 26%;
}

.knob {
  width: 52%;
  height: 52%;
  border-radius: 50%;
}

.knob::after {
  content: '';
  width: 56%;
  height: 56%;
  border: 2px solid rgba(169, 186, 196, 0.45);
  border-radius: 50%;
}

/* The button that confirms is coral, like the app's primary actions. */
[data-system='nes'] [data-name='a'],
[data-system='snes'] [data-name='a'],
[data-system='genesis'] [data-name='a'],
[data-system='original'] [data-name='a'],
[data-system='n64'] [data-name='b'] {
  background: var(--coral);
  color: var(--navy);
}

[data-system='snes'] [data-name='b'],
[data-system='n64'] .face[data-name^='rightStick'] {
  color: var(--amber);
}

[data-system='snes'] [data-name='y'],
[data-system='n64'] [data-name='y'],
[data-system='ps1'] [data-name='x'] {
  color: var(--mint);
}

[data-system='snes'] [data-name='x'],
[data-system='ps1'] [data-name='b'] {
  color: var(--sky);
}

[data-system='ps1'] [data-name='a'] {
  color: var(--coral);
}

[data-system='ps1'] [data-name='y'] {
  color: var(--rose);
}

#touch-controls .pressed {
  background: var(--cream);
  color: var(--navy);
}

.control.pressed {
  transform: scale(0.95);
}

body.has-controls[data-system='original'] {
  background: var(--navy);
}

@media (orientation: portrait) {
  body.has-controls {
    background: var(--navy);
  }
}

@media (orientation: landscape) {
  /* The controls can overlap the viewport of a core. */
  body:not([data-system='original']) .control {
    opacity: 0.78;
  }

  .has-controls[data-system='original'] #viewport {
    border-radius: 12px;
    overflow: hidden;
  }
}
