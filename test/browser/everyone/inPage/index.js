// These modules run in the browser, beside the app.
export {axeFaults} from './axe';
export {contrastFaults} from './contrast';
export {alertsInView, controlFaults} from './controls';
export {layoutFaults} from './layout';
export {aimAt, survey} from './monkey';
export {settle} from './settle';
export {scaleText} from './textScale';
export {margins} from './width';
export {brokenWords, croppedFields} from './words';
