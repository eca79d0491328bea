/* A page of a PDF. pdf.js places each run of text through the variables used here. */
.pdf-page {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: absolute;
  inset: 0;
  overflow: clip;
  box-shadow: 0 0 0 1px rgb(20 38 43 / 12%);
}

.pdf-page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.pdf-text {
  position: absolute;
  inset: 0;
  line-height: 1;
  color: transparent;
  text-size-adjust: none;
  forced-color-adjust: none;
  transform-origin: 0 0;
}

.pdf-text[data-main-rotation="90"] {
  transform: rotate(90deg) translateY(-100%);
}

.pdf-text[data-main-rotation="180"] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.pdf-text[data-main-rotation="270"] {
  transform: rotate(270deg) translateX(-100%);
}

.pdf-text > * {
  position: absolute;
  white-space: pre;
  cursor: text;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0px));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size, 1)));
  transform-origin: 0 0;
}

.pdf-text ::selection {
  color: transparent;
  background: rgb(10 100 104 / 30%);
}
