// Calendar dates as YYYY-MM-DD strings, calculated independently of the app and the server.

function getAgencyToday() {
  return new Intl.DateTimeFormat('en-CA', { timeZone: 'Africa/Johannesburg' }).format(new Date());
}

function addDays(date, dayCount) {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

/** 12 months minus 1 day. Twelve months from 29 February is 28 February. */
function calculateValidTo(validFrom) {
  const monthAndDay = validFrom.slice(5).replace('02-29', '02-28');
  return addDays(`${Number(validFrom.slice(0, 4)) + 1}-${monthAndDay}`, -1);
}

/** Formats `date` as "7 Feb 2027". */
function formatDate(date) {
  const [year, , day] = date.split('-').map(Number);
  const monthName = new Date(date).toLocaleDateString('en-US', { month: 'short', timeZone: 'UTC' });
  return `${day} ${monthName} ${year}`;
}

module.exports = { addDays, calculateValidTo, formatDate, getAgencyToday };
