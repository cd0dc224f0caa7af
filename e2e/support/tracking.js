const {expect, button, reach, tickBox} = require('./app');

async function startTimer(page, title) {
  await (await reach(page, button(page, `Options for ${title}`))).click();
  await button(page, 'Start timer').click();
  await expect(button(page, `Timer running: ${title}`)).toBeVisible();
}

async function stopTimer(page) {
  await button(page, 'Stop timer').click();
  await expect(button(page, 'Stop timer')).toBeHidden();
}

async function tick(page, title) {
  const box = tickBox(page, title);
  await (await reach(page, box)).click();
  await button(page, 'Undo').waitFor();
}

module.exports = {startTimer, stopTimer, tick};
