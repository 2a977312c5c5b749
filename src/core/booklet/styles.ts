const WORKSHEET = `
.score { display: flex; flex-direction: column; justify-content: space-between; width: 3.1rem; height: 1.7rem }
.score { padding: .12rem .3rem; border: .05rem solid #000; border-radius: .44rem; font-size: .34rem }
.score b { font-size: .58rem; font-weight: 800; text-align: right }
.blanks { display: flex; gap: .6rem; margin-top: .85rem; font-size: .46rem }
.blanks span { display: flex; flex: 1; gap: .25rem }
.blanks span:first-child { flex: 2 }
.blanks span::after { content: ''; flex: 1; margin-bottom: .08rem; border-bottom: .03rem solid #000 }
.questions { flex: 1; grid-template-rows: repeat(10, 1fr); column-gap: .5rem; margin: .55rem 0 .4rem; font-size: var(--figures); word-spacing: .04em }
.questions small { width: .72rem; height: .72rem; margin-right: .3rem; border-radius: 50%; background: #e6e6e6 }
.questions small { font-size: .34rem; line-height: .74rem; -webkit-print-color-adjust: exact; print-color-adjust: exact }
.questions i { flex: 1; max-width: 3.2rem; height: 1.3rem; margin: 0 .25rem; border: .035rem solid #555; border-radius: .32rem }`;

const KEY = `
.keys { display: flex; flex: 1; flex-direction: column; gap: .22rem; margin: .35rem 0 }
.keys div { display: flex; flex: 1; flex-direction: column; padding: .12rem .4rem; border: .03rem solid #555; border-radius: .32rem }
.tag { padding: .16rem .45rem; border: .05rem solid #000; border-radius: 1rem; font: 600 .54rem/1.3 Fredoka, sans-serif }
h2 { font: 600 .48rem/1.25 Fredoka, sans-serif }
.keys ol { flex: 1; grid-template-rows: repeat(5, 1fr); color: #555; font-size: .37rem; line-height: 1.15 }
.keys small { width: .5rem; margin-right: .2rem; font-size: .28rem; text-align: right }
.keys b { margin: 0 .1rem; color: #000; font-weight: 800 }`;

export const BOOKLET_STYLES = WORKSHEET + KEY;
