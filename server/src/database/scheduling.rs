//! The writer and SQLx's connection thread take turns at every statement. These settings make a
//! turn one context switch. Where the system refuses one, writes are only slower.

use rand::seq::IndexedRandom;

/// Call it before the connection is opened: on Linux, SQLx's thread inherits the settings.
pub(super) fn configure_writer_thread() {
    pin_to_one_core();
    #[cfg(target_os = "linux")]
    disable_wakeup_preemption();
}

/// Waking a thread on another, idle core takes longer than most statements.
fn pin_to_one_core() {
    let core_ids = core_affinity::get_core_ids().unwrap_or_default();
    if let Some(&core_id) = core_ids.choose(&mut rand::rng()) {
        core_affinity::set_for_current(core_id);
    }
}

/// Under the default policy, a woken thread preempts the other one while that still holds the
/// lock of their channel. `SCHED_BATCH` lets the other one finish, and keeps the CPU share.
#[cfg(target_os = "linux")]
fn disable_wakeup_preemption() {
    // SAFETY: `sched_param` holds only integers, and zero is the priority that `SCHED_BATCH` requires.
    unsafe {
        let parameters: libc::sched_param = std::mem::zeroed();
        libc::pthread_setschedparam(libc::pthread_self(), libc::SCHED_BATCH, &parameters);
    }
}
