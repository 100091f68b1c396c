// What this server keeps and offers, in plain words. A change to either belongs here too.
import { page } from "../http/page";

export const PRIVACY_PAGE = page(
  "Privacy policy",
  `
<p>The app has no advertising and no tracking.</p>
<h2>What this server keeps</h2>
<ul>
  <li>Your e-mail address, a hash of your password, and your sessions.
  <li>The records, photos and papers that you add, so that your phones can share them. Your phone removes the location
    from a photo before sending it.
  <li>The time zone that your phone last reported, and which deadlines you have been mailed about, so that each mail comes
    once and at your reminder time.
  <li>The e-mail addresses of people whom you invite to a project.
  <li>Your plan, and the store's id for its purchase. It never sees your payment details.
  <li>A log of requests, with their time and IP address but not the text of your records.
</ul>
<h2>Who else gets something</h2>
<ul>
  <li>People whom you invite see that project, its asset's name and the e-mail addresses of its members.
  <li>Apple or Google gets your account's random id when you buy a plan.
  <li>NHTSA, the US road safety agency, gets a make, a model and a year when you look up safety complaints. This server
    asks for you, and does not say who you are.
  <li>Bugsnag gets a report from your phone when the app fails, if crash reports are switched on in your copy of the app.
    It holds your account's random id, the app's version, how long it had run, and the kind and place of the error in its
    code. It holds nothing that you typed.
  <li>This server's mail provider delivers your codes, invitations and mails about deadlines. Those name the asset, the
    deadline and its date, and no number or value. Turn them off under Settings, Deadlines by e-mail.
</ul>
<p>The people who run this server can read what it stores.</p>
<h2>Deleting and exporting</h2>
<ul>
  <li>A deleted record is kept for 30 days under Settings, Recently deleted. There you can restore it or erase it sooner.
  <li>Settings, Delete account is final at once. It erases your address, records and files, and your time, notes and
    photos in other people's projects. Only a hash of the account's random id is kept, so that your other phones learn to erase
    their copies.
  <li>A backup of this server holds what was there when it was made, until that backup is deleted.
  <li>Settings, Export everything gives you all your records and files.
</ul>
<p>For questions, use the support contact on the app's page in your store.</p>`,
);

export const TERMS_PAGE = page(
  "Terms of use",
  `
<h2>Your records</h2>
<p>What you add stays yours. This server stores it to run the app for you and the people whom you invite, as the
  <a href="privacy">privacy policy</a> says. Add only what you have the right to keep and share.</p>
<h2>Plans</h2>
<ul>
  <li>One asset is free. Paid plans allow more assets, and more room for files.
  <li>You pay through the App Store or Google Play, at the price and for the period shown before you buy.
  <li>A plan renews automatically until you cancel it in the store. Cancel at least 24 hours before it renews.
  <li>If the store gives you a free trial, you are charged when it ends. An account has one trial.
  <li>Deleting the app or your account does not cancel a plan. Refunds follow the store's rules.
  <li>When a plan ends, your assets stay editable and keep their reminders. You cannot add more than the free plan allows.
</ul>
<h2>Reminders</h2>
<p>A notification or a mail can be late or lost, so do not rely on the app alone for a legal or safety deadline. The standard
  maintenance lists are starting points: the maker's manual and local law come first.</p>
<p>As far as the law allows, the app and this server come with no warranty.</p>`,
);
