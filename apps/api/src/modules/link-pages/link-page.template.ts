import Handlebars from 'handlebars';
import { Hourglass } from 'lucide-static';
import type { RoutineLine } from './routine-lines.js';
import type { LinkPageTexts } from './texts/en.js';

export interface LinkPageContent {
  label: string;
  /** Trusted SVG markup. */
  icon: string;
  title: string;
  body: string;
  /** The path and query that "Open in Sandglass" opens in the app, without a leading slash. */
  appPath: string;
  isWarning?: boolean;
  date?: string;
  routineLines?: RoutineLine[];
}

interface LinkPageModel extends LinkPageContent {
  locale: string;
  texts: LinkPageTexts;
  publicUrl: string;
  appUrl: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
}

/** Handlebars escapes every `{{value}}`; only the icons, which are constants, use `{{{ }}}`. */
export const renderLinkPage = Handlebars.compile<LinkPageModel>(`<!doctype html>
<html lang="{{locale}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{title}} · Sandglass</title>
    <meta name="description" content="{{body}}">
    <meta name="theme-color" content="#8fdceb" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#071427" media="(prefers-color-scheme: dark)">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Sandglass">
    <meta property="og:title" content="{{title}}{{#if date}} · {{date}}{{/if}}">
    <meta property="og:description" content="{{body}}">
    <meta property="og:image" content="{{publicUrl}}/assets/link-preview.png">
    <meta name="twitter:card" content="summary_large_image">
    <link rel="icon" href="/assets/favicon.svg">
    <link rel="stylesheet" href="/assets/link-page.css">
  </head>
  <body>
    <header><span aria-hidden="true">${Hourglass}</span>Sandglass</header>
    <main>
      <section class="card">
        <div class="label{{#if isWarning}} warning{{/if}}">{{{icon}}}{{label}}</div>
        <h1>{{title}}</h1>
        {{#if date}}<p class="date">{{date}}</p>{{/if}}
        <p>{{body}}</p>
        <a class="button" href="{{appUrl}}{{appPath}}">{{texts.openApp}}</a>
      </section>
      {{#if routineLines}}
      <section class="card">
        <h2>{{texts.routine.title}}</h2>
        <ul class="routine">
          {{#each routineLines}}
          <li>{{{icon}}}<strong>{{label}}</strong><span>{{value}}</span></li>
          {{/each}}
        </ul>
      </section>
      {{/if}}
      <section class="card">
        <h2>{{texts.aboutTitle}}</h2>
        <p>{{texts.aboutBody}}</p>
        <div class="stores">
          {{~#if appStoreUrl}}<a href="{{appStoreUrl}}">App Store</a>{{/if}}
          {{~#if playStoreUrl}}<a href="{{playStoreUrl}}">Google Play</a>{{/if~}}
        </div>
      </section>
    </main>
    <footer>{{texts.disclaimer}}</footer>
  </body>
</html>`);
