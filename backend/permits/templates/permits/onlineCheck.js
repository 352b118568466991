// The language links keep the signed fragment, in case the connection drops before the next request.
document.querySelectorAll('nav a').forEach((link) => {
  link.hash = location.hash;
});

if ('serviceWorker' in navigator) {
  navigator.serviceWorker.register('/check/service-worker.js');
}
