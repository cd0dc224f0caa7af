/** A headless browser has no notification centre, so the page records them. */
function recordNotifications(page, {permission, answer = 'granted'}) {
  return page.addInitScript(
    given => {
      window.shown = [];
      window.questions = 0;
      window.Notification = class {
        static permission = given.permission;
        static async requestPermission() {
          window.questions += 1;
          this.permission = given.answer;
        }
        constructor(title, {body}) {
          window.shown.push(Object.assign(this, {title, body}));
        }
        close() {}
      };
    },
    {permission, answer},
  );
}

module.exports = {recordNotifications};
