// The final letters keep a versioned path, such as pg@8.1.0, from matching.
const EMAIL_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi;

export function redactEmails(text: string) {
  return text.replace(EMAIL_PATTERN, '[email]');
}
