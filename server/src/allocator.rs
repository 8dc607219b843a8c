//! glibc's allocator keeps the memory of every argon2 hash resident, so the server uses mimalloc.

use mimalloc::MiMalloc;
use mimalloc::sys::mi_option_purge_delay;

#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

/// mimalloc runs a delayed purge only while it is busy, so an idle server would keep free memory.
pub fn disable_purge_delay() {
    mimalloc::option_set(mi_option_purge_delay, 0);
}
